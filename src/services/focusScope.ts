import type { ComponentType, PropsWithChildren } from 'react';

/**
 * Wraps a screen. It focuses the heading when the screen opens, restores the focus when the user
 * returns, and keeps the screen out of the tab order while another one covers it.
 */
export type FocusScope = ComponentType<PropsWithChildren>;
