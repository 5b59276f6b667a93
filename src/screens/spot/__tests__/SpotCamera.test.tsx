import { act, screen } from '@testing-library/react-native';
import { createFakeServices, setAppState } from 'dev/testing';
import { openPresetSpot, pressButtons } from './spotSteps';

function createServicesWithBlockedCamera() {
  const services = createFakeServices();
  services.camera.setPermission('blocked');
  return services;
}

describe('the camera step', () => {
  it('asks for the camera once when it opens', async () => {
    const services = createFakeServices();
    services.camera.setPermission('requestable', 'requestable');

    await openPresetSpot(services);

    expect(await screen.findByText('Turn on the camera')).toBeOnTheScreen();
    expect(services.camera.promptCount).toBe(1);
  });

  it('explains a blocked camera and links to Settings', async () => {
    const { services } = await openPresetSpot(createServicesWithBlockedCamera());

    await pressButtons('Open Settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  it('offers the library while the camera is blocked', async () => {
    await openPresetSpot(createServicesWithBlockedCamera());

    await pressButtons('Choose from library');

    expect(await screen.findByText('Use photo')).toBeOnTheScreen();
  });

  it('starts the camera on return from Settings', async () => {
    const { services } = await openPresetSpot(createServicesWithBlockedCamera());
    await screen.findByText('Camera access is off');

    await setAppState('background');
    services.camera.setPermission('granted');
    await setAppState('active');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  it('pauses the camera under a screen that a notification opens', async () => {
    const { services } = await openPresetSpot();
    await screen.findByTestId('camera-view');

    await act(() => services.links.emitUrl('skyfolio://profile'));

    const cameraView = screen.getByTestId('camera-view', { includeHiddenElements: true });
    expect(cameraView).toHaveProp('isActive', false);
  });

  it('says so when the camera does not start', async () => {
    const services = createFakeServices();
    services.camera.isAvailable = false;

    await openPresetSpot(services);

    expect(await screen.findByText("The camera didn't start")).toBeOnTheScreen();
  });

  it('passes the next zoom step to the camera', async () => {
    await openPresetSpot();

    await pressButtons('Zoom, 1×');

    expect(screen.getByTestId('camera-view')).toHaveProp('zoom', 2);
  });

  it('reports a library file that cannot be decoded', async () => {
    const { services } = await openPresetSpot();
    jest.spyOn(services.imageProcessor, 'encodeJpeg').mockRejectedValue(new Error('not an image'));

    await pressButtons('Choose from library');

    expect(await screen.findByText(/couldn't be opened as a photo/)).toBeOnTheScreen();
  });
});
