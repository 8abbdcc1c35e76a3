import { Platform } from 'react-native';

export const colour = {
  canvas: '#F8F9FA',
  paper: '#FFFFFF',
  well: '#F1F3F5',
  rule: '#E5E7EB',
  edge: '#D1D5DB',
  ink: '#0A0A0A',
  secondary: '#4B5563',
  muted: '#5F6875',
  accent: '#0033A0',
  scrim: 'rgba(10, 10, 10, 0.45)',
  sea: '#DCE4EC',
  land: '#FAFAFA',
  coast: '#BCC7D3',
};

/** A status colour as text, as the fill behind that text, and as a dot, bar or marker. */
export const tones = {
  green: { text: '#047857', fill: '#ECFDF5', solid: '#10B981' },
  amber: { text: '#B45309', fill: '#FFFBEB', solid: '#F59E0B' },
  red: { text: '#B91C1C', fill: '#FEF2F2', solid: '#EF4444' },
  blue: { text: '#1D4ED8', fill: '#EFF6FF', solid: '#3B82F6' },
  navy: { text: colour.accent, fill: '#EFF6FF', solid: colour.accent },
  black: { text: colour.ink, fill: '#F3F4F6', solid: colour.ink },
  grey: { text: '#4B5563', fill: '#F3F4F6', solid: '#6B7280' },
};

const SHARES = [colour.accent, '#6B7280', '#93B4F5', colour.ink, '#3B82F6', '#9CA3AF', '#D1D5DB'];

/** For the parts of a whole, such as a tank's owners, which have no status. */
export const shareColour = (index) => SHARES[index % SHARES.length];

export const inkOf = (tone) => tones[tone]?.text ?? colour[tone];

export const corner = { badge: 4, control: 8, card: 12, sheet: 24 };
export const GUTTER = 16;
export const TARGET = 44;
export const ROOMY = 744;
export const WIDE = 1024;
export const TABLE = 1180;
export const SIDEBAR = 248;

export const outlined = {
  backgroundColor: colour.paper,
  borderWidth: 1,
  borderColor: colour.rule,
  borderRadius: corner.control,
};
export const lifted = { boxShadow: '0 8px 32px rgba(10, 10, 10, 0.16)' };
export const centred = { alignItems: 'center', justifyContent: 'center' };
export const ruledAbove = { borderTopWidth: 1, borderTopColor: colour.rule };
export const ruledBelow = { borderBottomWidth: 1, borderBottomColor: colour.rule };
export const fill = { flex: 1, minWidth: 0 };

const face = (name, fontSize, lineHeight, more) => ({
  fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name,
  fontSize,
  lineHeight,
  color: colour.ink,
  ...more,
});

export const lettering = {
  hero: face('Display', 30, 35, { letterSpacing: -0.6 }),
  figure: face('Display', 26, 32, { letterSpacing: -0.5 }),
  title: face('Display', 22, 28, { letterSpacing: -0.4 }),
  heading: face('Display', 16, 22, { letterSpacing: -0.2 }),
  label: face('TextBold', 11, 16, { letterSpacing: 1.2, textTransform: 'uppercase', color: colour.muted }),
  badge: face('TextBold', 11, 16, { letterSpacing: 0.6, textTransform: 'uppercase' }),
  tab: face('TextBold', 11, 16),
  input: face('Text', 16),
  body: face('Text', 14, 20),
  strong: face('TextBold', 14, 20),
  small: face('Text', 12, 17, { color: colour.secondary }),
  smallStrong: face('TextBold', 12, 17),
  code: face('Figures', 12, 17, { color: colour.muted }),
  digits: face('Figures', 13, 20),
};
