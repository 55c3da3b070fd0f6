import axios from "axios";
import { z } from "zod";
import { LABEL_TIMEOUT_MS } from "../../drugs/drugs";
import type { LabelSource } from "../services";

const responseSchema = z.object({ summary: z.string().min(1) });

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
      return responseSchema.parse(response.data).summary;
    },
  };
}
