import {createAction} from '@reduxjs/toolkit';
import type {DeviceInfo, SensorReport} from 'domain/kitReplies';

// Events that several slices handle.

export const kitConnected = createAction<{address: string; device: DeviceInfo}>(
  'kit/connected',
);

export const kitDisconnected = createAction('kit/disconnected');

/** The kit at the connected address now reports another name. */
export const kitReplaced = createAction<DeviceInfo>('kit/replaced');

export const pollSucceeded = createAction<{
  report: SensorReport;
  receivedAt: number;
  responseTimeMs: number;
  /** The kit was unreachable or its clock jumped, so it may have rebooted since the previous poll. */
  isAfterInterruption: boolean;
}>('kit/pollSucceeded');

export const pollFailed = createAction('kit/pollFailed');

export const pollBecameOverdue = createAction('kit/pollBecameOverdue');
