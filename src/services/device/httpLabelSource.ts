import axios from "axios";
import * as v from "valibot";
import { LABEL_TIMEOUT_MS } from "../../drugs/drugs";
import type { LabelSource } from "../services";

const responseSchema = v.object({ summary: v.pipe(v.string(), v.nonEmpty()) });

/**
 * Requests `GET {baseUrl}/labels?name={labelSearchName}` once, with no retry.
 * With a `baseUrl` of `null` it rejects and opens no connection.
 */
export function createHttpLabelSource(baseUrl: string | null): LabelSource {
  return {
    async getLabelSummary(labelSearchName) {
      if (baseUrl === null) throw new Error("Label source is unreachable: baseUrl is null");
      const response = await axios.get("/labels", {
        baseURL: baseUrl,
        params: { name: labelSearchName },
        timeout: LABEL_TIMEOUT_MS,
      });
      return v.parse(responseSchema, response.data).summary;
    },
  };
}
