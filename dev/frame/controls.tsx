import type {PropsWithChildren} from 'react';

import {getGlyph, type GlyphName} from '../getGlyph';

export function Icon({name}: {name: GlyphName}) {
  return (
    <span className="icon" aria-hidden>
      {getGlyph(name)}
    </span>
  );
}

export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

type SegmentedControlProps<Value> = {
  options: {value: NoInfer<Value>; label: string; icon: GlyphName}[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function SegmentedControl<Value>({options, value, onChange}: SegmentedControlProps<Value>) {
  return (
    <div className="segmented-control">
      {options.map(option => (
        <button
          key={option.label}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}>
          <Icon name={option.icon} />
          {option.label}
        </button>
      ))}
    </div>
  );
}
