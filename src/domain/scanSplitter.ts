/**
 * Returns a function that receives a scanner's output in chunks and calls onCode with each code.
 * Only CR or LF ends a code. There is no timeout, because a slow link delivers one code in parts.
 */
export function createScanSplitter(onCode: (code: string) => void): (chunk: string) => void {
  let unterminatedText = '';
  return chunk => {
    const lines = (unterminatedText + chunk).split(/[\r\n]/);
    unterminatedText = lines.pop() ?? '';
    const codes = lines.map(line => line.trim()).filter(code => code !== '');
    codes.forEach(code => onCode(code));
  };
}
