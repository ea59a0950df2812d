import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { NarrationClip } from '@/core/api/tours';

export function TranscriptSheet({ clip, onClose }: { clip: NarrationClip; onClose: () => void }) {
  return (
    <Sheet visible title={clip.title} onClose={onClose}>
      <Text selectable>{clip.transcript}</Text>
    </Sheet>
  );
}
