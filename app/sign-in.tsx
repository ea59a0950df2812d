import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { SignInForm } from '@/components/account/SignInForm';
import { VineyardHero } from '@/components/account/VineyardHero';
import { Column } from '@/components/ui/Layout';
import { colors, space } from '@/constants/theme';

export default function SignIn() {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <VineyardHero />
        <Column gap="gutter" style={styles.form}>
          <SignInForm />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  form: { padding: space.lg, paddingBottom: space.xl },
});
