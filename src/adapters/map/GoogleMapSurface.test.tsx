import { act, render } from '@testing-library/react-native';
import type { MapViewProps } from 'react-native-maps';
import type { MapSurfaceProps } from '../../ports/MapSurface';
import { GoogleMapSurface } from './GoogleMapSurface';

const mockMap = { setCamera: jest.fn(), animateCamera: jest.fn() };
const mockRenderMap = jest.fn();

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: function MockMapView({ ref, ...props }: MapViewProps & { ref: unknown }) {
    require('react').useImperativeHandle(ref, () => mockMap);
    mockRenderMap(props);
    return null;
  },
}));

const POSITION = { lat: 40.4, lng: -3.7 };
const PROPS: MapSurfaceProps = {
  path: [],
  guide: [],
  position: POSITION,
  destination: null,
  focusPoints: [POSITION],
  insets: { top: 100, bottom: 300 },
  colorScheme: 'light',
};

const getMapProps = () => mockRenderMap.mock.lastCall[0];

function renderReadyMap(props: Partial<MapSurfaceProps> = {}) {
  const view = render(<GoogleMapSurface {...PROPS} {...props} />);
  act(() => getMapProps().onMapReady());
  return view;
}

beforeEach(() => jest.clearAllMocks());

it('sends no camera command before the map is ready', () => {
  render(<GoogleMapSurface {...PROPS} />);
  expect(mockMap.setCamera).not.toHaveBeenCalled();
});

it('jumps to the first focus and animates to the next', () => {
  renderReadyMap().rerender(
    <GoogleMapSurface {...PROPS} focusPoints={[{ lat: 40.5, lng: -3.7 }]} />,
  );
  expect(mockMap.setCamera).toHaveBeenCalledTimes(1);
  expect(mockMap.animateCamera).toHaveBeenCalledTimes(1);
});

it('does not move when a render passes equal focus points', () => {
  renderReadyMap().rerender(<GoogleMapSurface {...PROPS} focusPoints={[{ ...POSITION }]} />);
  expect(mockMap.animateCamera).not.toHaveBeenCalled();
});

it('reports only a gesture as a pan', () => {
  const onUserPan = jest.fn();
  renderReadyMap({ onUserPan });
  getMapProps().onRegionChangeStart({}, { isGesture: false });
  getMapProps().onRegionChangeStart({}, { isGesture: true });
  expect(onUserPan).toHaveBeenCalledTimes(1);
});

it('moves the destination to a tapped point', () => {
  const onDestinationMove = jest.fn();
  renderReadyMap({ onDestinationMove });
  getMapProps().onPress({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onDestinationMove).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
