import { withData } from '@/server/cli/withData';
import { assignRole } from '@/server/features/accounts/staff';

export async function runAdmin(contact: string, { data }: { data?: string }): Promise<void> {
  await withData(data, (ctx) => assignRole(ctx, contact, 'administrator'));
  console.log(`${contact} is an administrator, and can sign in at /console/.`);
}
