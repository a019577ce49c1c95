export const hasMouse = !window.matchMedia('(pointer: coarse)').matches;
