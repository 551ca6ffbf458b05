import { Column, Row, Text } from '../ui';

export function MeasurementHeading({
  title,
  detail,
  value,
}: {
  title: string;
  detail: string;
  value?: string;
}) {
  return (
    <Row accessible align="flex-start">
      <Column isFlexible gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
      {!!value && (
        <Text variant="title" hasFigures>
          {value}
        </Text>
      )}
    </Row>
  );
}
