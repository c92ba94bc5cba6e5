export interface BlockedExit {
  resume: () => void;
}

/** On a phone `usePreventRemove` sees every way back. */
export function usePreventBrowserBack(_isEnabled: boolean, _onBlock: (exit: BlockedExit) => void): void {}
