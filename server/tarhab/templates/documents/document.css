@page {
  size: A4;
  margin: 14mm 14mm 18mm;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 8pt Plex; color: #5c5c66; }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 9pt/1.55 Plex, sans-serif; color: #17171c; background: #fff; overflow-wrap: break-word; }
b, h1, h2, th { font-weight: 600; }
.label { color: #5c5c66; font-size: 8.5pt; }
.first, .second { display: block; }
.second { color: #5c5c66; font-weight: 400; }

header { display: flex; justify-content: space-between; align-items: center; gap: 8mm; padding-bottom: 4mm; border-bottom: 2pt solid #293856; }
h1 { font-size: 22pt; line-height: 1.4; }
h1 .second { font-size: 11.5pt; }
.logo { max-width: 50mm; max-height: 20mm; }
.wordmark { max-width: 45%; font-size: 14pt; color: #293856; text-align: end; }

.facts { display: flex; justify-content: space-between; gap: 4mm; margin: 4mm 0; }
.facts b { display: block; }
.parties { display: flex; gap: 4mm; margin-bottom: 4mm; }
.party { flex: 1; min-width: 0; padding: 3.5mm 4mm; border: 0.75pt solid #ddd6cc; border-radius: 3mm; }
.party h2 { font-size: 11pt; }
.paragraph { margin: 4mm 0; break-inside: avoid; }
.paragraph p { min-height: 1em; }

table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 2mm; text-align: end; vertical-align: top; white-space: nowrap; }
th { background: #f0ebe6; }
th .second { font-size: 7.5pt; }
td { border-bottom: 0.75pt solid #ddd6cc; }
th:first-child, td:first-child { width: 36%; text-align: start; white-space: normal; overflow-wrap: anywhere; }
td .label { display: block; font-size: 7.5pt; }
td .label bdi { display: inline-block; }

.summary { display: flex; justify-content: space-between; align-items: flex-start; gap: 8mm; padding-top: 5mm; break-inside: avoid; }
.qr-code { width: 46mm; height: 46mm; }
.totals { min-width: 52%; margin-inline-start: auto; }
.totals div { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; padding: 1.5mm 4mm; }
.totals .total { margin: 1.5mm 0; padding: 2.5mm 4mm; border-radius: 3mm; background: #293856; }
.total, .total .label { color: #f8fafc; font-size: 11pt; font-weight: 600; }
footer .paragraph { padding-top: 3mm; border-top: 0.75pt solid #ddd6cc; }
