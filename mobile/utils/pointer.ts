/** True where the main pointer is a mouse, which cannot swipe. */
export const hasMouse: boolean = false;
