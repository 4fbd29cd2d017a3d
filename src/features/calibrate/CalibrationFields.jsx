import { NumberField } from '../../components/NumberField';
import { SegmentedControl } from '../../components/SegmentedControl';

const SCALE_OPTIONS = [
  { value: 'linear', label: 'Linear' },
  { value: 'log10', label: 'Log' },
];

export function ScaleControl({ form, kind, style }) {
  return (
    <SegmentedControl
      options={SCALE_OPTIONS}
      value={form.getScale(kind)}
      style={style}
      onChange={scale => form.setScale(kind, scale)}
    />
  );
}

export function AnchorValueField({ form, anchor, ...fieldProps }) {
  return (
    <NumberField
      label={`Value at ${anchor.name}`}
      value={anchor.text}
      hasError={anchor.hasValueError}
      onChangeText={text => form.setText(anchor, text)}
      onBlur={form.endTyping}
      {...fieldProps}
    />
  );
}
