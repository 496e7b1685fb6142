import { launch } from '../../test/native/launch';

test.each([
  ['celsius', true, true, { tempUnit: 'C', weightUnit: 'kg' }],
  ['fahrenheit', false, false, { tempUnit: 'F', weightUnit: 'lb' }],
  ['celsius', false, true, { tempUnit: 'C', weightUnit: 'lb' }],
])(
  'follows a phone in %s, metric: %s, 24-hour: %s',
  (temperature, metric, hours24, units) => {
    launch('ios', {
      RNLocalize: {
        getTemperatureUnit: () => temperature,
        usesMetricSystem: () => metric,
        uses24HourClock: () => hours24,
      },
    });
    const { locale } = require('./locale');

    expect(locale.units()).toEqual(units);
    expect(locale.uses24Hour()).toBe(hours24);
  },
);
