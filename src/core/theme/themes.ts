import { colorScales } from './colorScales';

const { white, black, slate, navy, orange, rose, red, amber, green, teal, violet, fuchsia, blue } =
  colorScales;

/** Fills and the text drawn on them, which are the same in both schemes. */
const fixedColors = {
  onSolid: white,
  onBright: slate[900],
  brand: orange[500],
  alertUrgent: red[700],
  alertCaution: amber[400],
  alertResolved: slate[500],
  event: violet[700],
  business: teal[700],
  photoBackdrop: black,
  photoScrim: 'rgba(15, 23, 42, 0.72)',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: slate[50],
  surface: white,
  surfaceMuted: slate[100],
  surfaceElevated: white,
  surfaceInverse: slate[900],
  control: slate[150],
  border: slate[200],
  borderStrong: slate[300],
  text: slate[900],
  textMuted: slate[550],
  textInverse: white,
  accent: orange[700],
  accentSurface: orange[50],
  danger: red[700],
  dangerSurface: red[50],
  warning: amber[800],
  warningSurface: amber[50],
  success: green[700],
  successSurface: green[50],
  eventText: violet[700],
  eventSurface: violet[50],
  businessText: teal[700],
  heart: rose[600],
  /** Marks unseen photos and the viewer's own position. Blue means nothing else. */
  unseen: blue[600],
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export type ColorToken = keyof typeof lightColors;

const darkColors: Record<ColorToken, string> = {
  ...fixedColors,
  background: navy[900],
  surface: navy[800],
  surfaceMuted: navy[750],
  surfaceElevated: navy[600],
  surfaceInverse: slate[100],
  control: navy[700],
  border: navy[700],
  borderStrong: navy[500],
  text: slate[100],
  textMuted: slate[350],
  textInverse: slate[900],
  accent: orange[400],
  accentSurface: orange[950],
  danger: red[300],
  dangerSurface: red[950],
  warning: amber[400],
  warningSurface: amber[950],
  success: green[300],
  successSurface: green[950],
  eventText: violet[300],
  eventSurface: violet[950],
  businessText: teal[300],
  heart: rose[400],
  unseen: blue[400],
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const gradients = {
  primary: [orange[600], rose[600]],
  heat: [orange[300], rose[400]],
} as const;

/** Backgrounds for initials. Each has a contrast of at least 4.5:1 with `onSolid`. */
export const avatarColors = [
  teal[700],
  violet[700],
  orange[700],
  rose[700],
  green[700],
  fuchsia[700],
  amber[700],
] as const;

/** Google's branding rules fix its logo's colours in both schemes. */
export const googleColors = {
  red: '#ea4335',
  yellow: '#fbbc05',
  green: '#34a853',
  blue: '#4285f4',
};

export interface AppTheme {
  scheme: 'light' | 'dark';
  colors: Record<ColorToken, string>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; marker: string; accent: string };
}

export const appThemes: Record<AppTheme['scheme'], AppTheme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    shadows: {
      card: '0 1px 3px rgba(15, 23, 42, 0.08)',
      floating: '0 2px 10px rgba(15, 23, 42, 0.16)',
      marker: '0 2px 5px rgba(15, 23, 42, 0.24)',
      accent: '0 4px 14px rgba(225, 29, 72, 0.35)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    shadows: {
      card: '0 1px 3px rgba(0, 0, 0, 0.3)',
      floating: '0 2px 10px rgba(0, 0, 0, 0.45)',
      marker: '0 2px 5px rgba(0, 0, 0, 0.5)',
      accent: '0 4px 14px rgba(225, 29, 72, 0.35)',
    },
  },
};
