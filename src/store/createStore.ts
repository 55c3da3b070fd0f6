import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { Services } from "../services/services";
import { activeRecordSlice } from "./slices/activeRecordSlice";
import { deviceSlice } from "./slices/deviceSlice";
import { historySlice } from "./slices/historySlice";
import { liveSlice } from "./slices/liveSlice";
import { settingsSlice } from "./slices/settingsSlice";
import { toastSlice } from "./slices/toastSlice";

const rootReducer = combineSlices(
  activeRecordSlice,
  deviceSlice,
  historySlice,
  liveSlice,
  settingsSlice,
  toastSlice,
);

export interface ThunkDependencies {
  services: Services;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks would traverse the whole state on every tick.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
