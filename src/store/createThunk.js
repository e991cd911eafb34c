import { createAsyncThunk } from '@reduxjs/toolkit';
import { serializeError } from '../domain/errors';

/** `createAsyncThunk` whose rejected action keeps the error's code and details. */
export function createThunk(type, payloadCreator, options) {
  return createAsyncThunk(type, payloadCreator, { serializeError, ...options });
}
