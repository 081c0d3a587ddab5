import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ToastMessage = {text: string; tone: 'info' | 'error'};

const initialState: {latest: ToastMessage | null} = {latest: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastRequested(state, action: PayloadAction<ToastMessage>) {
      state.latest = action.payload;
    },
  },
  selectors: {selectLatestToast: state => state.latest},
});

export const {toastRequested} = toastSlice.actions;
export const {selectLatestToast} = toastSlice.selectors;
