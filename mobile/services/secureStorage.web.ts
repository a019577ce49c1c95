import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain; its storage is private to the origin. */
export const secureStorage: StateStorage = window.localStorage;
