import { t } from '@lingui/core/macro';
import { type ReactNode, useMemo, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import { usePreventUnload } from '@/hooks/usePreventUnload';
import { useSaveProblem } from '@/hooks/useSaveProblem';
import { ScreenOffsetContext } from '@/hooks/useScreenOffset';
import type { StoreSession } from '@/models/store/openStore';

import { SaveBanner } from './SaveBanner';

interface SaveStatusFrameProps {
  /** Null while the saved data is unavailable. */
  session: StoreSession | null;
  onDiscardUnsavedEdits: () => void;
  children: ReactNode;
}

/** Shows a banner above every screen for as long as an edit is not stored. */
export function SaveStatusFrame({ session, onDiscardUnsavedEdits, children }: SaveStatusFrameProps) {
  useLocale();
  const problem = useSaveProblem(session);
  usePreventUnload(problem !== null);
  const insets = useSafeAreaInsets();
  // A banner takes the top inset from the screens.
  const screenInsets = useMemo(() => (problem ? { ...insets, top: 0 } : insets), [problem, insets]);
  const [screenOffset, setScreenOffset] = useState(0);

  return (
    <Column isFlexible>
      {problem === 'slow' && <SaveBanner tone="caution" title={t`Still saving`} message={t`Keep Tabifare open.`} />}
      {problem === 'failed' && session && (
        <SaveBanner
          tone="negative"
          title={t`Changes not saved`}
          message={t`Storage may be full. Free some space, then retry.`}
          action={{ label: t`Retry`, onPress: session.saveEdits }}
        />
      )}
      {problem === 'conflict' && (
        <SaveBanner
          tone="negative"
          title={t`Changes not saved`}
          message={t`Another tab saved first. Load its version, then redo your changes.`}
          action={{ label: t`Load latest`, onPress: onDiscardUnsavedEdits }}
        />
      )}
      <Column isFlexible onLayout={(event) => setScreenOffset(event.nativeEvent.layout.y)}>
        <SafeAreaInsetsContext value={screenInsets}>
          <ScreenOffsetContext value={screenOffset}>{children}</ScreenOffsetContext>
        </SafeAreaInsetsContext>
      </Column>
    </Column>
  );
}
