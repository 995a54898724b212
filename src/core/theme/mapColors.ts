/** The base map's colours. They stay quiet so that only posts are saturated. */
export const mapColors = {
  light: {
    land: '#edf0f3',
    building: '#e1e5ea',
    park: '#d3ead5',
    water: '#bcdcf5',
    minorRoad: '#ffffff',
    majorRoad: '#ffffff',
    roadOutline: '#dde2e8',
    railway: '#cdd4dd',
    label: '#6b7a90',
    parkLabel: '#4f7d5c',
    waterLabel: '#4d7ca3',
  },
  dark: {
    land: '#151e2e',
    building: '#1b2638',
    park: '#15302b',
    water: '#14304d',
    minorRoad: '#243147',
    majorRoad: '#2e3d57',
    roadOutline: '#111927',
    railway: '#2e3d57',
    label: '#8494ad',
    parkLabel: '#6ba08a',
    waterLabel: '#6f9cc6',
  },
} as const;
