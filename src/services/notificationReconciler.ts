import pRetry from "p-retry";
import pTimeout from "p-timeout";
import { SECOND_MS } from "../time/time";
import { runBestEffort } from "./runBestEffort";
import type { LocalNotification, Services } from "./services";
const OPERATION_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_DELAY_MS = 3 * SECOND_MS;

/** The notifications that should exist, by id. `null` is one that is past due, and may stay in the tray. */
export type ExpectedNotifications = Map<string, (() => LocalNotification) | null>;

/**
 * Returns a function that brings the system's notifications in line with `getExpected`. It runs
 * again after every call ends, however late, so a slow or failed call leaves nothing behind.
 */
export function createNotificationReconciler(
  services: Services,
  getExpected: () => ExpectedNotifications,
): () => void {
  const { notifications } = services;
  /** An id is `unconfirmed` if the system may or may not hold it. */
  const statuses = new Map<string, "scheduled" | "unconfirmed">();
  const busyIds = new Set<string>();

  function reconcileAll(): void {
    const expected = getExpected();
    for (const id of new Set([...statuses.keys(), ...expected.keys()])) reconcileId(id, expected);
  }

  function reconcileId(id: string, expected = getExpected()): void {
    const createNotification = expected.get(id);
    if (busyIds.has(id)) return;

    if (!expected.has(id) && statuses.has(id)) {
      void runOperation(id, async () => {
        await notifications.cancelNotification(id);
        statuses.delete(id);
      });
    } else if (createNotification && statuses.get(id) !== "scheduled") {
      void runOperation(id, async () => {
        await notifications.scheduleNotification(createNotification());
        statuses.set(id, "scheduled");
      });
    }
  }

  async function runOperation(id: string, operate: () => Promise<void>): Promise<void> {
    busyIds.add(id);
    statuses.set(id, "unconfirmed");
    const finishOperation = (): void => {
      busyIds.delete(id);
      reconcileId(id);
    };

    try {
      await pTimeout(operate().then(finishOperation), { milliseconds: OPERATION_TIMEOUT_MS });
    } catch (error) {
      services.logFailure(error);
      setTimeout(finishOperation, RETRY_DELAY_MS);
    }
  }

  // An earlier process may have left notifications behind.
  runBestEffort(services, async () => {
    for (const id of await pRetry(notifications.getNotificationIds))
      statuses.set(id, statuses.get(id) ?? "unconfirmed");
    reconcileAll();
  });

  return reconcileAll;
}
