import type { Role } from '../../domain/roles';
import type { Strings } from '../../i18n/strings';
import { ROLE_ICON_PATHS } from '../role-icons';
import type { FittedText } from './fit-text';
import { markup, type Markup } from './markup';

/** The room that the icon takes in `roleName`, with the space after it. */
export const ROLE_ICON_EMS = 1.6;

export function fitted({ text, size }: FittedText): Markup {
  return markup`<p style="font-size:${size}pt">${text}</p>`;
}

export function roleIcon(role: Role): Markup {
  return markup`<svg viewBox="0 0 24 24"><path d="${ROLE_ICON_PATHS[role]}"/></svg>`;
}

export function roleName(role: Role, t: Strings): Markup {
  return markup`<span class="role">${roleIcon(role)}${t.common.roles[role]}</span>`;
}
