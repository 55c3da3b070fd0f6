import { createContext } from "react";
import { useRequiredContext } from "../ui/useRequiredContext";
import type { Services } from "./services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
