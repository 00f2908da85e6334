/** A black-on-white QR code as SVG markup that fills its box. */
export async function qrCodeSvg(text: string): Promise<string> {
  const { toString } = await import('qrcode');
  return toString(text, { type: 'svg', margin: 2 });
}
