import { ArrowDownRightIcon } from "phosphor-react-native/src/icons/ArrowDownRight";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { ArrowUpRightIcon } from "phosphor-react-native/src/icons/ArrowUpRight";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/src/components/ui/AppText";
import { Row } from "@/src/components/ui/Row";
import { WaitChip } from "@/src/components/ui/WaitChip";
import { usePalette } from "@/src/contexts/PaletteContext";
import type { ReportLines } from "../reportLines";
import type { LaneReport } from "../useLaneReport";

const ARROWS = {
  rising: ArrowUpRightIcon,
  falling: ArrowDownRightIcon,
  steady: ArrowRightIcon,
};

export function ReportBody({
  report,
  lines,
  children,
}: PropsWithChildren<{
  report: LaneReport;
  lines: ReportLines;
}>): ReactElement {
  const { text, accent } = usePalette();
  const Arrow = report.guidance && ARROWS[report.guidance.trend];
  return (
    <>
      <Row wrap>
        <WaitChip view={report.view} large />
        {Arrow && (
          <View style={{ flexGrow: 1, flexBasis: 110 }}>
            <Row>
              <Arrow size={20} weight="bold" color={text} />
              <AppText bold>{lines.trend}</AppText>
            </Row>
            {lines.versusUsual && (
              <AppText variant="small" muted>
                {lines.versusUsual}
              </AppText>
            )}
          </View>
        )}
      </Row>
      {lines.advice && (
        <View>
          <AppText variant="title" style={{ color: accent }}>
            {lines.advice}
          </AppText>
          <AppText>{lines.across}</AppText>
          <AppText variant="small" muted>
            {lines.why}
          </AppText>
        </View>
      )}
      {children}
      {lines.notes.map((note) => (
        <AppText key={note} variant="small">
          {note}
        </AppText>
      ))}
      {lines.times !== "" && (
        <AppText variant="caption" muted>
          {lines.times}
        </AppText>
      )}
    </>
  );
}
