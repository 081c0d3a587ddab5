import type {DeviceInfo} from 'domain/kitReplies';
import type {RequestResult} from 'domain/requestResult';
import {createKitClient} from 'services/kitClient';
import {strings} from 'strings';
import {
  connectionStarted,
  deviceInfoReceived,
  selectDevice,
} from './connectionSlice';
import {kitConnected, kitDisconnected, kitReplaced} from './events';
import {readFromKit} from './kitRequests';
import {appSettingsChanged} from './preferencesSlice';
import type {AppThunk} from './rootReducer';
import {toastRequested} from './toastSlice';

type DeviceInfoThunk = AppThunk<Promise<RequestResult<DeviceInfo>>>;

/** Ends the connection or the attempt. Its outstanding requests resolve as cancelled. */
export function disconnectFromKit(): AppThunk {
  return (dispatch, _getState, context) => {
    context.kitClient?.close();
    context.kitClient = null;
    dispatch(kitDisconnected());
  };
}

/** Replaces any current connection. `address` is the `text` of a parsed `KitAddress`. */
export function connectToKit(address: string): DeviceInfoThunk {
  return async (dispatch, _getState, context) => {
    dispatch(disconnectFromKit());
    const client = createKitClient(address, context.services.httpTransport);
    context.kitClient = client;
    dispatch(connectionStarted());

    const result = await client.readInfo();
    if (result.ok) {
      const device = result.value;
      dispatch(kitConnected({address, device}));
      dispatch(
        appSettingsChanged({lastAddress: address, lastDeviceName: device.name}),
      );
    } else if (context.kitClient === client) {
      dispatch(disconnectFromKit());
    }
    return result;
  };
}

export function refreshDeviceInfo(): DeviceInfoThunk {
  return async (dispatch, getState, context) => {
    const result = await dispatch(readFromKit(client => client.readInfo()));
    if (!result.ok) {
      return result;
    }
    const device = result.value;
    if (device.name === selectDevice(getState())?.name) {
      dispatch(deviceInfoReceived(device));
    } else {
      context.kitClient?.cancelQueuedWrites();
      dispatch(kitReplaced(device));
      dispatch(appSettingsChanged({lastDeviceName: device.name}));
      const text = strings.connection.describeReplacement(device.name);
      dispatch(toastRequested({text, tone: 'info'}));
    }
    return result;
  };
}
