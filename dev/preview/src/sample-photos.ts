export interface SampleScene {
  subject: 'pump' | 'gauge' | 'handrail';
  isDefective: boolean;
}

const SHAPES: Record<SampleScene['subject'], { intact: string; defect: string }> = {
  pump: {
    intact: `
      <rect x="150" y="430" width="520" height="42" rx="6" fill="#3c474d"/>
      <rect x="0" y="286" width="230" height="76" fill="url(#steel)"/>
      <rect x="262" y="0" width="76" height="240" fill="#9aa8af"/>
      <rect x="240" y="150" width="120" height="26" rx="5" fill="#5d6b72"/>
      <rect x="380" y="304" width="90" height="40" fill="url(#steel)"/>
      <rect x="450" y="228" width="230" height="202" rx="26" fill="#2b6f8f"/>
      <path d="M480 262h170M480 296h170M480 330h170M480 364h170M480 398h170" stroke="#1d5069" stroke-width="10"/>
      <circle cx="300" cy="324" r="108" fill="#2f7d62"/>
      <circle cx="300" cy="324" r="78" fill="none" stroke="#c9d3d7" stroke-width="14" stroke-linecap="round" stroke-dasharray="0 61.2"/>
      <circle cx="300" cy="324" r="44" fill="#225c48"/>`,
    defect: `
      <path d="M424 352q-16 28 0 32q16-4 0-32M424 398q-14 24 0 28q14-4 0-28" fill="#8fd8f5"/>
      <ellipse cx="430" cy="520" rx="170" ry="28" fill="#8fd8f5" opacity=".75"/>`,
  },
  gauge: {
    intact: `
      <rect x="0" y="440" width="800" height="96" fill="url(#steel)"/>
      <rect x="378" y="370" width="44" height="80" fill="#b08d45"/>
      <circle cx="400" cy="235" r="152" fill="#f6f7f4" stroke="#46535a" stroke-width="22"/>
      <path d="M318 317a116 116 0 1 1 164 0" fill="none" stroke="#28343a" stroke-width="20" stroke-dasharray="4 23.1"/>
      <path d="M400 235l62-74" stroke="#b42318" stroke-width="9" stroke-linecap="round"/>
      <circle cx="400" cy="235" r="15" fill="#28343a"/>`,
    defect: `<path d="M290 150l70 52-18 46 62 44 10 80M360 202l34-96M342 248l-78 22" fill="none" stroke="#6b7a82" stroke-width="5"/>`,
  },
  handrail: {
    intact: `
      <rect x="520" y="0" width="190" height="470" fill="#aab6bb"/>
      <path d="M0 170h800M0 310h800M130 170v310M400 170v310M670 170v310" stroke="#e3b324" stroke-width="30"/>
      <rect x="0" y="450" width="800" height="44" fill="#c2971b"/>`,
    defect: `<path d="M300 170h190M400 185v150M440 310h70" stroke="#7d3f1c" stroke-width="32" stroke-linecap="round" stroke-dasharray="46 38 8 36"/>`,
  },
};

/** An SVG illustration that substitutes for a camera photo. */
export function drawSamplePhoto({ subject, isDefective }: SampleScene): string {
  const { intact, defect } = SHAPES[subject];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#d5dde0"/><stop offset="1" stop-color="#a3b0b6"/></linearGradient>
    <linearGradient id="steel" x2="0" y2="1"><stop stop-color="#dfe6e9"/><stop offset="1" stop-color="#66757c"/></linearGradient>
    <rect width="800" height="600" fill="url(#wall)"/>
    <rect y="470" width="800" height="130" fill="#6f7a7f"/>
    ${intact}${isDefective ? defect : ''}
  </svg>`;
}
