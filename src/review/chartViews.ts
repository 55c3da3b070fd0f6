import type { SessionSummary } from "../session/sessionSummary";
import { SECOND_MS } from "../time/time";
import type { TimeSpan } from "./chartLayout";

/** An episode's view includes this share of its length on each side. */
const MARGIN_RATIO = 0.06;
/** An episode that fills more of the session than this needs no view of its own. */
const MAX_FOCUS_RATIO = 0.75;
/** If the arrests fill less of the session than this, the chart opens on the first. */
const MIN_LEGIBLE_RATIO = 0.4;

interface ChartViews {
  /** The whole session, followed by one view per episode if that helps. */
  views: [TimeSpan, ...TimeSpan[]];
  initialIndex: number;
}

export function getChartViews({ originMs, durationMs, episodes }: SessionSummary): ChartViews {
  const wholeView = { startMs: originMs, durationMs: Math.max(durationMs, SECOND_MS) };
  const sessionEndMs = originMs + durationMs;

  const episodeViews = episodes.map(({ onsetMs, end }) => {
    const [fromMs, toMs] = [onsetMs ?? originMs, end?.tMs ?? sessionEndMs];
    const marginMs = (toMs - fromMs) * MARGIN_RATIO;
    const startMs = Math.max(fromMs - marginMs, originMs);
    return {
      startMs,
      durationMs: Math.max(Math.min(toMs + marginMs, sessionEndMs) - startMs, SECOND_MS),
    };
  });
  const arrestRatio =
    episodeViews.reduce((totalMs, view) => totalMs + view.durationMs, 0) / wholeView.durationMs;

  const hasFocus = episodes.length > 1 || (episodes.length === 1 && arrestRatio <= MAX_FOCUS_RATIO);
  return hasFocus
    ? { views: [wholeView, ...episodeViews], initialIndex: arrestRatio < MIN_LEGIBLE_RATIO ? 1 : 0 }
    : { views: [wholeView], initialIndex: 0 };
}
