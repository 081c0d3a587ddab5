import {
  isSameRuleName,
  MAX_RULE_COUNT,
  ruleSchema,
  type Rule,
} from 'domain/rules';
import type {KitDevice} from './kitDevice';
import {
  createErrorReply,
  OK_REPLY,
  validateBody,
  type KitReply,
  type KitRequest,
} from './replies';

function findConflict(device: KitDevice, rule: Rule): KitReply | undefined {
  const missingSensor = rule.conditions.find(
    ({sensor}) => !device.settings.sensors.includes(sensor),
  )?.sensor;
  if (missingSensor) {
    return createErrorReply(400, `sensor ${missingSensor} is not on this kit`);
  }
  const isNameTaken = device.rules.some(
    other => other.id !== rule.id && isSameRuleName(other.name, rule.name),
  );
  return isNameTaken
    ? createErrorReply(409, `name "${rule.name}" is already in use`)
    : undefined;
}

export function createRule(device: KitDevice, rule: Rule): KitReply {
  if (device.rules.some(({id}) => id === rule.id)) {
    return createErrorReply(409, `id "${rule.id}" is already in use`);
  }
  if (device.rules.length >= MAX_RULE_COUNT) {
    return createErrorReply(409, `the kit holds ${MAX_RULE_COUNT} rules`);
  }
  const conflict = findConflict(device, rule);
  if (!conflict) {
    device.rules.push({...rule, state: 'idle', lastFiredAt: null});
  }
  return conflict ?? OK_REPLY;
}

function updateRule(device: KitDevice, stored: Rule, rule: Rule): KitReply {
  const {id, lastFiredAt} = stored;
  const conflict = findConflict(device, {...rule, id});
  if (!conflict) {
    const isStopping = stored.state === 'running' && !rule.enabled;
    const state = isStopping ? 'stopped' : stored.state;
    Object.assign(stored, rule, {id, state, lastFiredAt});
    device.restartRuleTimer(stored);
  }
  return conflict ?? OK_REPLY;
}

/** Handles `/api/rules/{id}` and `/api/rules/{id}/start|stop`. */
export function handleRuleRequest(
  device: KitDevice,
  {method, path, body}: KitRequest,
): KitReply {
  const [encodedId, command = ''] = path.split('/').slice(3);
  const stored = device.rules.find(
    ({id}) => encodeURIComponent(id) === encodedId,
  );
  if (!stored) {
    return createErrorReply(404, `no rule has id "${encodedId}"`);
  }
  switch (`${method} ${command}`.trim()) {
    case 'PUT':
      return validateBody(ruleSchema, body, rule =>
        updateRule(device, stored, rule),
      );
    case 'DELETE':
      device.rules = device.rules.filter(rule => rule !== stored);
      return OK_REPLY;
    case 'POST start':
      if (!stored.enabled) {
        return createErrorReply(409, 'the rule is disabled');
      }
      // Android can resend a POST, which must not fire the rule a second time.
      if (stored.state !== 'running') {
        stored.state = 'running';
        device.restartRuleTimer(stored);
      }
      return OK_REPLY;
    case 'POST stop':
      stored.state = 'stopped';
      return OK_REPLY;
    default:
      return createErrorReply(404, `no route for ${method} ${path}`);
  }
}
