import { MissingScreen } from '@/components/navigation/MissingScreen';

export function MissingHelpScreen({ subject }: { subject: 'topic' | 'guide' | 'phrase' }) {
  return (
    <MissingScreen
      title={`We can’t find this ${subject}`}
      message="The link may be mistyped. Search for it in the Survival kit tab."
    />
  );
}
