import { currentUntil, freshUntil } from "@border-wait/rules";
import { useQuery } from "@tanstack/react-query";
import { QUERIES } from "@/src/configs/query/queries";

/** Whether the snapshot was old already when our server sent it, which puts the delay at CBP. */
export function useDeliveredLate(): boolean {
  const { data, dataUpdatedAt } = useQuery(QUERIES.snapshot);
  return (
    data !== undefined &&
    dataUpdatedAt > Math.min(freshUntil(data), currentUntil(data))
  );
}
