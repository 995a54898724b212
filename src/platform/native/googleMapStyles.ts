import type { MapStyleElement } from 'react-native-maps';

import { mapColors } from '@/core/theme';

function buildGoogleMapStyle(scheme: keyof typeof mapColors): MapStyleElement[] {
  const colors = mapColors[scheme];
  const hide = (featureType: string, elementType: string): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });
  const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint('all', 'geometry', colors.land),
    paint('all', 'labels.text.fill', colors.label),
    paint('all', 'labels.text.stroke', colors.land),
    paint('landscape.man_made', 'geometry.stroke', colors.building),
    paint('poi.park', 'geometry', colors.park),
    paint('road', 'geometry.fill', colors.minorRoad),
    paint('road', 'geometry.stroke', colors.roadOutline),
    paint('road.arterial', 'geometry.fill', colors.majorRoad),
    paint('road.highway', 'geometry.fill', colors.majorRoad),
    paint('transit.line', 'geometry', colors.railway),
    paint('water', 'geometry', colors.water),
    paint('water', 'labels.text.fill', colors.waterLabel),
    hide('all', 'labels.icon'),
    hide('poi', 'labels'),
    hide('transit', 'labels'),
    hide('administrative', 'geometry'),
    hide('administrative.land_parcel', 'labels'),
  ];
}

export const googleMapStyles = {
  light: buildGoogleMapStyle('light'),
  dark: buildGoogleMapStyle('dark'),
};
