import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone: 'positive' | 'negative';
}

interface ToastState {
  current: Toast | null;
  openModalCount: number;
}

const initialState: ToastState = { current: null, openModalCount: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<Toast>) {
      state.current = payload;
    },
    toastDismissed(state) {
      state.current = null;
    },
    modalOpened(state) {
      state.openModalCount += 1;
    },
    modalClosed(state) {
      state.openModalCount -= 1;
    },
  },
});

export const { toastShown, toastDismissed, modalOpened, modalClosed } =
  toastSlice.actions;
