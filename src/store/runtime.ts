import type { i18n as I18n } from "i18next";
import type { StorageWriter } from "../storage/storageWriter";
import type { AppStore, ThunkDependencies } from "./createStore";

/** The parts of the app that live outside React for the whole process. */
export interface Runtime extends ThunkDependencies {
  store: AppStore;
  storageWriter: StorageWriter;
  i18n: I18n;
}
