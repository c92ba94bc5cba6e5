/** A phone restores the focus itself when a modal closes. */
export function useRestoreFocus(): void {}
