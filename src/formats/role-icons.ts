import type { Role } from '../domain/roles';

/**
 * Each role's icon, as an SVG path to stroke 2 wide with round ends in a 24 × 24 box.
 * The outlines differ (a disc, a flat cylinder, a barrel), so they need no colour to tell apart.
 */
export const ROLE_ICON_PATHS: Record<Role, string> = {
  // A hand gong on its cord.
  bell: 'M4.5 14.5a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0-15 0M9.5 14.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M7.5 8.4 12 2l4.5 6.4',
  // A flat, roped drum under two sticks.
  drum: 'M2 11.5a10 3.5 0 1 0 20 0a10 3.5 0 1 0-20 0M2 11.5v7a10 3.5 0 0 0 20 0v-7M3 14l4.5 7.5L12 15l4.5 6.5L21 14M4 2l5 3M20 2l-5 3',
  // A barrel drum on its stand.
  largeDrum:
    'M3 9.5a3.5 6 0 1 0 7 0a3.5 6 0 1 0-7 0M6.5 3.5Q12 1.5 17.5 3.5a3.5 6 0 0 1 0 12Q12 17.5 6.5 15.5M8.5 16.5 6 22M15.5 16.5 18 22',
};
