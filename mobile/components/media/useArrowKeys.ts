/** React Native reports no key events on a phone. */
export function useArrowKeys(_onMove: (offset: number) => void): void {}
