import {KitDevice} from './kitDevice';

function runMappedDevice(potMapping, potReading) {
  const device = new KitDevice();
  device.outputs.servo = 30;
  device.configure({readings: {pot: potReading}});
  device.potMapping = potMapping;
  device.runLoop();
  return device;
}

test.each([
  ['led', {led: true}],
  ['servo', {servo: 108}],
  ['rgb_r', {rgb: {r: 153, g: 0, b: 0}}],
  ['rgb_g', {rgb: {r: 0, g: 153, b: 0}}],
  ['rgb_b', {rgb: {r: 0, g: 0, b: 153}}],
])('the potentiometer at 60 percent drives %s', (target, expectedOutputs) => {
  const device = runMappedDevice({enabled: true, target}, 60);

  expect(device.outputs).toMatchObject(expectedOutputs);
});

test('a disabled mapping leaves its output unchanged', () => {
  const device = runMappedDevice({enabled: false, target: 'servo'}, 60);

  expect(device.outputs.servo).toBe(30);
});

test('a missing potentiometer reading leaves the output unchanged', () => {
  const device = runMappedDevice({enabled: true, target: 'servo'}, null);

  expect(device.outputs.servo).toBe(30);
});

test('the soil percentage follows the calibration', () => {
  const device = new KitDevice();
  device.configure({soilRaw: 2500});

  device.calibration = {dryRaw: 3000, wetRaw: 1000};

  expect(device.getSensorReport().readings.soil).toBe(25);
});
