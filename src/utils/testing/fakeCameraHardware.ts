import { Platform } from 'react-native';
import { temporaryPhoto } from './fakePhotoEditor';

const lens = (type) => ({ id: type, type, position: 'back', physicalDevices: [], zoomLensSwitchFactors: [] });
const [ULTRA_WIDE, WIDE, TELEPHOTO] = ['ultra-wide-angle', 'wide-angle', 'telephoto'].map(lens);
const combined = (type, physicalDevices, zoomLensSwitchFactors) => ({
  ...lens(type),
  physicalDevices,
  zoomLensSwitchFactors,
});
const DUAL = combined('dual', [WIDE, TELEPHOTO], [2]);

export const BACK_CAMERAS = {
  one: [WIDE],
  withTelephoto: [TELEPHOTO, WIDE, DUAL],
  pro: [
    WIDE,
    ULTRA_WIDE,
    TELEPHOTO,
    DUAL,
    combined('triple', [ULTRA_WIDE, WIDE, TELEPHOTO], [2, 6]),
    combined('dual-wide', [ULTRA_WIDE, WIDE], [2]),
  ],
};

const NO_SUBSCRIPTION = { remove() {} };

const defaults = () => ({
  permission: 'authorized',
  permissionAfterAsking: 'authorized',
  timesAsked: 0,
  cameras: BACK_CAMERAS.one,
  isHeldByAnotherApp: false,
  isShutterJammed: false,
  photoFormats: [],
  sessions: [],
});

/** What lies under Vision Camera's JavaScript, written from its `*.nitro.ts` specifications. */
export const hardware = {
  ...defaults(),
  reset: () => Object.assign(hardware, defaults()),
  runningSessions: () => hardware.sessions.filter((session) => session.isRunning),
  /** Shows one frame holding these `[format, digits]` codes to each running scanner. */
  see(...codes) {
    for (const output of hardware.runningSessions().flatMap((session) => session.outputs)) output.see?.(codes);
  },
};

function createSession() {
  const listeners = {};
  const listenFor = (event) => (listener) => {
    listeners[event] = listener;
    return { remove: () => delete listeners[event] };
  };
  function setRunning(isRunning) {
    if (session.isRunning === isRunning) return;
    session.isRunning = isRunning;
    listeners[isRunning ? 'started' : 'stopped']?.();
  }
  const session = {
    isRunning: false,
    outputs: [],
    addOnStartedListener: listenFor('started'),
    addOnStoppedListener: listenFor('stopped'),
    addOnErrorListener: listenFor('error'),
    addOnInterruptionStartedListener: listenFor('interrupted'),
    addOnInterruptionEndedListener: listenFor('resumed'),
    // Android reports a camera that is in use as an interruption, and goes on trying to open it.
    start: async () => (hardware.isHeldByAnotherApp ? session.interrupt('unknown') : setRunning(true)),
    interrupt: (reason) => listeners.interrupted?.(reason),
    resume() {
      setRunning(true);
      listeners.resumed?.();
    },
    stop: async () => setRunning(false),
    dispose() {},
    async configure(connections) {
      session.outputs = connections.flatMap(({ outputs }) => outputs.map(({ output }) => output));
      session.view = connections.map(({ input, initialZoom }) => [input.type, initialZoom])[0];
      return connections.map(() => ({ dispose() {}, async setZoom() {} }));
    },
    fail() {
      listeners.error?.(new Error('The camera is in use'));
      setRunning(false);
    },
  };
  hardware.sessions.push(session);
  return session;
}

function createPhotoOutput({ containerFormat }) {
  return {
    async capturePhotoToFile() {
      if (hardware.isShutterJammed) throw new Error('Capture failed');
      hardware.photoFormats.push(containerFormat);
      return { filePath: temporaryPhoto().uri.replace('file://', '') };
    },
  };
}

function createObjectOutput({ enabledObjectTypes }) {
  if (Platform.OS !== 'ios') throw new Error('CameraObjectOutput is not available on Android');
  let onScanned = null;
  return {
    setOnObjectsScannedCallback(callback) {
      onScanned = callback;
    },
    see(codes) {
      const objects = codes.map(([type, value]) =>
        type === 'upc-a' ? { type: 'ean-13', value: `0${value}` } : { type, value },
      );
      onScanned?.(objects.filter(({ type }) => enabledObjectTypes.includes(type)));
    },
  };
}

function createBarcodeScannerOutput({ barcodeFormats, onBarcodeScanned }) {
  return {
    see(codes) {
      const found = codes.map(([format, rawValue]) => ({ format, rawValue }));
      onBarcodeScanned(found.filter(({ format }) => barcodeFormats.includes(format)));
    },
  };
}

const cameraFactory = {
  get cameraPermissionStatus() {
    return hardware.permission;
  },
  async requestCameraPermission() {
    hardware.timesAsked += 1;
    hardware.permission = hardware.permissionAfterAsking;
    return hardware.permission === 'authorized';
  },
  createDeviceFactory: async () => ({
    get cameraDevices() {
      return hardware.cameras;
    },
    getDefaultCamera: () => hardware.cameras.find((camera) => camera === WIDE),
    addOnCameraDevicesChangedListener: () => NO_SUBSCRIPTION,
  }),
  createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createPhotoOutput,
  createObjectOutput,
};

const linkedObjects = {
  CameraFactory: cameraFactory,
  FrameConverter: {},
  ...(Platform.OS === 'android' && { BarcodeScannerFactory: { createBarcodeScannerOutput } }),
};

export const nitroModules = {
  callback: (f) => ({ f }),
  getHostComponent: (name) => name,
  NitroModules: {
    createHybridObject(name) {
      if (!linkedObjects[name]) throw new Error(`${name} is not linked on ${Platform.OS}`);
      return linkedObjects[name];
    },
  },
};
