/** Receives a function that performs the navigation which was blocked. */
export type BlockHandler = (resumeNavigation: () => void) => void;

/** Does nothing on a phone, where every way out of a screen passes through the navigator. */
export function useBrowserExitGuard(_isEnabled: boolean, _onBlock: BlockHandler): void {}
