import {computeSoilPercent, type SoilCalibration} from 'domain/calibration';
import type {Action} from 'domain/outputs';
import {computeTargetLevel, type PotMapping} from 'domain/potMapping';
import {parseReading} from 'domain/readings';
import type {Rule} from 'domain/rules';
import type {SensorKey} from 'domain/sensors';
import {createRuleEngine} from './ruleEngine';
import {sampleSensorSignals} from './sensorSignals';
import {createDefaultSettings, type KitSettings} from './settings';

function createBootOutputs() {
  return {
    led: false,
    rgb: {r: 0, g: 0, b: 0},
    servo: 0,
    relay: false,
    lcd: ['', ''],
  };
}

/** The simulated board: its sensors, outputs and stored data, without HTTP. */
export class KitDevice {
  settings: KitSettings = createDefaultSettings();
  outputs = createBootOutputs();
  rules: Rule[] = [];
  calibration: SoilCalibration = {dryRaw: 3000, wetRaw: 1200};
  potMapping: PotMapping = {enabled: false, target: 'none'};
  /** The body of each accepted `POST /api/output`, oldest first. */
  commands: unknown[] = [];

  private bootedAt: number;
  private readonly engine = createRuleEngine();

  constructor(private readonly getNow: () => number = () => Date.now()) {
    this.bootedAt = getNow();
  }

  /** Changes settings. `readings` is merged with the readings that are already fixed. */
  configure(changes: Partial<KitSettings>) {
    const readings = {...this.settings.readings, ...changes.readings};
    this.settings = {...this.settings, ...changes, readings};
  }

  /** Resets uptime and outputs. Rules, calibration and mapping persist, as in flash. */
  reboot() {
    this.bootedAt = this.getNow();
    this.outputs = createBootOutputs();
    this.rules.forEach(rule => this.restartRuleTimer(rule));
  }

  getInfo() {
    const {name, firmware, model, sensors} = this.settings;
    return {name, firmware, model, sensors};
  }

  getSensorReport() {
    const {sensors, reportsOutputs, reportsSoilRaw} = this.settings;
    const measurements = this.measureSensors();
    return {
      ts: this.getTimestamp(),
      readings: Object.fromEntries(
        sensors.map(key => [key, measurements[key]]),
      ),
      outputs: reportsOutputs ? this.outputs : undefined,
      soilRaw: reportsSoilRaw ? measurements.soilRaw : undefined,
    };
  }

  runAction({target, payload}: Action) {
    if (target === 'led' || target === 'relay') {
      this.outputs[target] = payload.on;
    } else if (target === 'rgb') {
      this.outputs.rgb = {...payload};
    } else if (target === 'servo') {
      this.outputs.servo = payload.angle;
    } else if (target === 'lcd') {
      this.outputs.lcd = [payload.line1, payload.line2];
    }
  }

  restartRuleTimer(rule: Rule) {
    this.engine.restartRule(rule.id, this.getNow());
  }

  /** One pass of the firmware's main loop: rules, then the potentiometer mapping. */
  runLoop() {
    const measurements = this.measureSensors();
    const getReading = (key: SensorKey) => parseReading(key, measurements[key]);
    this.engine.evaluateRules(this.rules, {
      now: this.getNow(),
      kitTimestamp: this.getTimestamp(),
      getReading,
      runAction: action => this.runAction(action),
    });
    const potPercent = getReading('pot');
    if (this.potMapping.enabled && typeof potPercent === 'number') {
      this.applyPotMapping(potPercent);
    }
  }

  private applyPotMapping(potPercent: number) {
    const {target} = this.potMapping;
    const level = computeTargetLevel(target, potPercent);
    const channels = {rgb_r: 'r', rgb_g: 'g', rgb_b: 'b'} as const;
    if (target === 'led') {
      this.outputs.led = level > 0;
    } else if (target === 'servo') {
      this.outputs.servo = level;
    } else if (target !== 'none') {
      this.outputs.rgb[channels[target]] = level;
    }
  }

  private getTimestamp(): number {
    const now = this.getNow();
    return this.settings.clock === 'epoch' ? now : now - this.bootedAt;
  }

  private measureSensors() {
    const signals = sampleSensorSignals(this.getNow() - this.bootedAt);
    const soilRaw = this.settings.soilRaw ?? signals.soilRaw;
    const soil = Math.round(computeSoilPercent(soilRaw, this.calibration));
    return {...signals, soil, ...this.settings.readings, soilRaw};
  }
}
