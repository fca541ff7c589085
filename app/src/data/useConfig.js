import { useQuery } from "@tanstack/react-query";
import { api } from "./api";

const CONFIG_QUERY = {
    queryKey: ["config"],
    queryFn: async () => (await api.get("/config")).data,
    staleTime: Infinity,
};

/**
 * What `GET /config` gives, or undefined until it has come.
 * @returns {{ tiles: object | null, streets?: { url: string } | null, credits?: string[] } | undefined}
 */
export const useConfig = () => useQuery(CONFIG_QUERY).data;
