import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/src/components/layouts/EmptyState";
import { Page } from "@/src/components/layouts/Page";

export default function UnknownLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t("tabs.crossings")}>
      <EmptyState
        title={t("common.notFound")}
        hint={t("common.notFoundHint")}
      />
    </Page>
  );
}
