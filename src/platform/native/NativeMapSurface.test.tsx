import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform, View } from 'react-native';

import { useMarkerRedraw } from '../markerRedraw';
import { googleMapStyles } from './googleMapStyles';
import { NativeMapSurface } from './NativeMapSurface';

const mockMap = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  pointForCoordinate: jest.fn(),
};
const mockMarker = { redraw: jest.fn() };

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const createHost = (testID, getHandle = () => ({})) =>
    function Host({ ref, ...props }) {
      useImperativeHandle(ref, getHandle);
      return createElement('NativeView', { ...props, testID });
    };
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: createHost('map', () => mockMap),
    Marker: createHost('marker', () => mockMarker),
    Circle: createHost('circle'),
    Polyline: createHost('polyline'),
  };
});

const POINT = { lat: 48.2, lng: 11.3 };
const COORDINATE = { latitude: 48.2, longitude: 11.3 };
const ZONE = { id: 'zone', center: POINT, radiusMeters: 1000, strokeColor: 'grey' };

function renderSurface(props = {}) {
  const ref = createRef();
  render(
    <NativeMapSurface
      ref={ref}
      initialCamera={{ center: POINT, zoom: 14 }}
      colorScheme="light"
      {...props}
    />,
  );
  return { ref, map: screen.getByTestId('map') };
}

function renderMarker(props = {}) {
  return renderSurface({
    children: <NativeMapSurface.Marker point={POINT} width={100} height={50} {...props} />,
  });
}

function blurScreen() {
  useIsFocused.mockReturnValue(false);
  screen.rerender(
    <NativeMapSurface initialCamera={{ center: POINT, zoom: 14 }} colorScheme="light" />,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});

it("shows Google's map in the style of the colour scheme", () => {
  const { map } = renderSurface({ colorScheme: 'dark' });

  expect(map.props).toMatchObject({ provider: 'google', customMapStyle: googleMapStyles.dark });
});

it("passes the padding that keeps Google's logo clear of the controls", () => {
  const padding = { top: 150, right: 12, bottom: 68, left: 12 };

  expect(renderSurface({ padding }).map.props.mapPadding).toEqual(padding);
});

it('disables gestures when it is not interactive', () => {
  expect(renderSurface({ isInteractive: false }).map.props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

it('draws the own position without the tracking layer', () => {
  const { map } = renderSurface({ ownPosition: POINT });

  expect(screen.getByTestId('marker').props.coordinate).toEqual(COORDINATE);
  expect(map.props.showsUserLocation).toBeFalsy();
});

it('applies a camera move that arrives before the map is ready', () => {
  const { ref, map } = renderSurface();

  ref.current.moveCamera({ zoom: 17 });
  fireEvent(map, 'mapReady');

  expect(mockMap.setCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: COORDINATE, zoom: 17 }),
  );
});

it('animates a camera move once the map is ready', () => {
  const { ref, map } = renderSurface();
  fireEvent(map, 'mapReady');

  ref.current.moveCamera({ center: { lat: 1, lng: 2 } });

  expect(mockMap.animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: { latitude: 1, longitude: 2 }, zoom: 14 }),
    { duration: 300 },
  );
});

it('reports the camera after a gesture', async () => {
  const onCameraIdle = jest.fn();
  mockMap.getCamera.mockResolvedValue({ center: COORDINATE, zoom: 15.5 });
  const { map } = renderSurface({ onCameraIdle });
  fireEvent(map, 'mapReady');

  await act(async () => fireEvent(map, 'regionChangeComplete', {}, { isGesture: true }));

  expect(onCameraIdle).toHaveBeenCalledWith({ center: POINT, zoom: 15.5 }, { isGesture: true });
});

it("reports a press on the map, but not Android's copy of a marker's press", () => {
  const onPress = jest.fn();
  const { map } = renderSurface({ onPress });

  fireEvent.press(map, {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 0, longitude: 0 } },
  });
  fireEvent.press(map, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress.mock.calls).toEqual([[POINT]]);
});

it("reports a pressed marker's frame in window coordinates", async () => {
  const onPress = jest.fn();
  mockMap.pointForCoordinate.mockResolvedValue({ x: 200, y: 300 });
  jest.mocked(View.prototype.measureInWindow).mockImplementationOnce((callback) => callback(0, 40));
  renderMarker({ anchorX: 0.2, anchorY: 1, onPress });

  fireEvent.press(screen.getByTestId('marker'));

  await waitFor(() =>
    expect(onPress).toHaveBeenCalledWith({ x: 180, y: 290, width: 100, height: 50 }),
  );
});

it('rasterises a marker once instead of tracking its view', () => {
  renderMarker();

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  expect(mockMarker.redraw).toHaveBeenCalledTimes(1);
});

it('redraws a marker after its image loads', () => {
  const Photo = () => (
    <Image testID="photo" onLoad={useMarkerRedraw()} source={{ uri: 'photo.jpg' }} />
  );
  renderMarker({ children: <Photo /> });
  act(() => jest.runOnlyPendingTimers());

  fireEvent(screen.getByTestId('photo'), 'load');
  act(() => jest.runOnlyPendingTimers());

  expect(mockMarker.redraw).toHaveBeenCalledTimes(2);
});

it('draws a solid circle without a polyline', () => {
  renderSurface({ circles: [ZONE] });

  expect(screen.getByTestId('circle').props).toMatchObject({
    center: COORDINATE,
    radius: 1000,
    strokeColor: 'grey',
  });
  expect(screen.queryByTestId('polyline')).not.toBeOnTheScreen();
});

it('dashes a circle with a polyline, in pixels on Android and in metres on iOS', () => {
  renderSurface({ circles: [{ ...ZONE, isDashed: true }] });

  const [dashLength] = screen.getByTestId('polyline').props.lineDashPattern;
  expect(dashLength).toBeCloseTo(Platform.select({ android: 12, ios: 65 }), 0);
});

it('unmounts a map whose screen loses focus before it is ready', () => {
  renderSurface();

  blurScreen();

  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

it('keeps a ready map when its screen loses focus', () => {
  fireEvent(renderSurface().map, 'mapReady');

  blurScreen();

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

it("cancels iOS's camera move to a pressed marker", () => {
  fireEvent(renderSurface().map, 'markerPress');

  expect(mockMap.setCamera).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
