import { t } from '@lingui/core/macro';
import Star from 'lucide-react-native/icons/star';

import { IconButton } from '@/components/ui/IconButton';
import { useIsStoreTemporary } from '@/hooks/useIsStoreTemporary';
import { useShowToast } from '@/hooks/useShowToast';
import { useStarredPhrases } from '@/hooks/useStarredPhrases';
import { useTheme } from '@/hooks/useTheme';

export function StarButton({ phraseId }: { phraseId: string }) {
  const theme = useTheme();
  const showToast = useShowToast();
  const isStoreTemporary = useIsStoreTemporary();
  const { starredPhraseIds, toggleStar } = useStarredPhrases();
  const isStarred = starredPhraseIds.includes(phraseId);

  function handlePress() {
    if (isStoreTemporary) showToast(t`A star cannot be saved while your saved data is unavailable`);
    else toggleStar(phraseId);
  }

  return (
    <IconButton
      icon={Star}
      label={isStarred ? t`Remove star` : t`Star this phrase`}
      color={isStarred ? theme.accent : theme.ink}
      isFilled={isStarred}
      onPress={handlePress}
    />
  );
}
