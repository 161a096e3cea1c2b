export const WALLET_LABELS = ['카카오페이', '네이버페이', '페이코'] as const;

/** The fake gateway's page for linking a wallet. Its links are relative to the setup. */
export function renderWalletPage(): string {
  const walletLinks = WALLET_LABELS.map(
    (label) =>
      `<a class="wallet" href="wallet/approve?label=${encodeURIComponent(label)}">${label}<span aria-hidden="true">›</span></a>`,
  );
  return `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>간편결제 연결</title>
<style>
  body { margin: 0; background: #f2f4f7; color: #191f28; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 380px; margin: 0 auto; padding: 48px 20px; }
  mark { padding: 4px 10px; border-radius: 99px; background: #dbe7ff; color: #1b4298; font-size: 13px; font-weight: 600; }
  h1 { margin: 16px 0 4px; font-size: 24px; }
  p { margin: 0 0 24px; color: #4e5968; }
  a { display: flex; padding: 18px 20px; border-radius: 14px; color: inherit; text-decoration: none; }
  a:hover, a:active { background: #e5e8eb; }
  .wallet { justify-content: space-between; margin-bottom: 10px; background: #fff; font-weight: 600; }
  .cancel { justify-content: center; color: #4e5968; }
</style>
<main>
  <mark lang="en">Test gateway</mark>
  <h1>연결할 간편결제를 선택하세요</h1>
  <p lang="en">Choose a wallet to link. No money moves.</p>
  ${walletLinks.join('\n  ')}
  <a class="cancel" href="wallet/cancel">취소 · Cancel</a>
</main>
</html>`;
}
