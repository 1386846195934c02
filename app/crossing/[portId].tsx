import { findPort } from "@border-wait/rules";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DetailScreen } from "@/src/features/detail/views/DetailScreen";
import UnknownLink from "@/src/features/shell/views/UnknownLink";

export default function CrossingRoute(): ReactElement {
  const port = findPort(String(useLocalSearchParams().portId));
  return port ? <DetailScreen key={port.id} port={port} /> : <UnknownLink />;
}
