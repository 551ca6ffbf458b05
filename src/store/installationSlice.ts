import { createSlice, nanoid } from '@reduxjs/toolkit';

/** A random id that lets the server count a guest's repeated views once. It derives from no device identifier. */
export const installationSlice = createSlice({
  name: 'installation',
  initialState: { id: nanoid() },
  reducers: {},
});
