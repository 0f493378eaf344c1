import { Image, TextInput } from 'react-native';
import type { DateTimeInputProps } from '../../src/services/dateTimeInput';
import type { CachedImageProps } from '../../src/services/images';

export function FakeImage({ uri, headers, alt, style, onError }: CachedImageProps) {
  return <Image source={{ uri, headers }} alt={alt} style={style} onError={onError} />;
}

/** Pick a date with `fireEvent.changeText(input, isoTimestamp)`. */
export function FakeDateTimeInput({ label, displayText, onChange }: DateTimeInputProps) {
  return (
    <TextInput
      aria-label={label}
      value={displayText}
      onChangeText={(timestamp) => onChange(timestamp === '' ? null : new Date(timestamp))}
    />
  );
}
