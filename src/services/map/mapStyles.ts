import type { MapStyleElement } from 'react-native-maps';

type MapPalette = Record<'land' | 'road' | 'park' | 'water' | 'airport' | 'label', string>;

/** A muted base map, so that the pins are the only saturated shapes. */
function buildMapStyle({ land, road, park, water, airport, label }: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: label }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    { featureType: 'transit.station', elementType: 'geometry', stylers: [{ color: airport }] },
    // Unstyled, buildings would merge with the land, and a terminal is the landmark that matters.
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: label }],
    },
  ];
}

export const MAP_STYLES = {
  light: buildMapStyle({
    land: '#eceff3',
    road: '#ffffff',
    park: '#d3ead5',
    water: '#b7d8f7',
    airport: '#dde2ec',
    label: '#4b5563',
  }),
  dark: buildMapStyle({
    land: '#1a2332',
    road: '#36435a',
    park: '#1a352f',
    water: '#1b3a63',
    airport: '#252f45',
    label: '#aab3c0',
  }),
};
