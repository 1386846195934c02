import { makeWidgetCard, portName } from "@border-wait/rules";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { AppText } from "@/src/components/ui/AppText";
import { IconButton } from "@/src/components/ui/IconButton";
import { Panel } from "@/src/components/ui/Panel";
import { Row } from "@/src/components/ui/Row";
import { usePalette } from "@/src/contexts/PaletteContext";
import {
  favourites,
  useFavourites,
} from "@/src/features/favourites/useFavourites";
import { useWidgetSubject } from "@/src/features/favourites/useWidgetSubject";
import { WidgetPreview } from "@/src/features/widget/views/WidgetPreview";
import { showNotice } from "@/src/hooks/useNotice";
import { useWaits } from "@/src/hooks/useWaits";
import { useWording } from "@/src/hooks/useWording";

export function FavouritesPanel(): ReactElement {
  const { t, language, words } = useWording();
  const { accent } = usePalette();
  const { ports } = useFavourites();
  const { snapshot, now } = useWaits();
  const subject = useWidgetSubject();
  const [confirming, setConfirming] = useState(false);
  const save = (change: Promise<void>): void =>
    void change.catch(() => showNotice(t("common.saveFailed")));

  return (
    <Panel title={t("settings.widget")}>
      <WidgetPreview
        card={
          subject && snapshot ? makeWidgetCard(snapshot, subject) : undefined
        }
        message={subject ? words.widget.neverLoaded : words.widget.choose}
        now={now}
      />
      <AppText variant="small" muted>
        {t("settings.widgetHow")}
      </AppText>
      {ports.map((port, position) => {
        const name = portName(port, language);
        return (
          <Row key={port.id}>
            <AppText style={{ flex: 1 }}>
              {position + 1}. {name}
            </AppText>
            {position > 0 && (
              <>
                <IconButton
                  label={t("settings.moveUp", { name })}
                  onPress={() => save(favourites.move(port, position - 1))}
                >
                  <ArrowUpIcon size={22} color={accent} />
                </IconButton>
                <IconButton
                  label={t("settings.showInWidget", { name })}
                  onPress={() => save(favourites.move(port, 0))}
                >
                  <PushPinIcon size={22} color={accent} />
                </IconButton>
              </>
            )}
          </Row>
        );
      })}
      {ports.length > 0 && confirming && (
        <>
          <AppText role="alert" bold>
            {t("settings.clearQuestion")}
          </AppText>
          <ActionButton
            label={t("settings.clearYes")}
            onPress={() =>
              save(favourites.clear().then(() => setConfirming(false)))
            }
          />
        </>
      )}
      {ports.length > 0 && (
        <ActionButton
          quiet
          label={t(confirming ? "common.cancel" : "settings.clear")}
          onPress={() => setConfirming(!confirming)}
        />
      )}
    </Panel>
  );
}
