import inter400 from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import inter600 from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import inter700 from "@fontsource/inter/files/inter-latin-700-normal.woff2";
import noto400 from "@fontsource/noto-sans-tc/files/noto-sans-tc-chinese-traditional-400-normal.woff2";
import noto700 from "@fontsource/noto-sans-tc/files/noto-sans-tc-chinese-traditional-700-normal.woff2";

const HAN = "U+2E80-312F, U+3400-9FFF, U+F900-FAFF, U+FF00-FFEF";

// A browser downloads a face only when some text needs it, so Noto costs nothing where a Chinese font is installed.
for (const [family, url, descriptors] of [
    ["Inter", inter400, { weight: "400" }],
    ["Inter", inter600, { weight: "600" }],
    ["Inter", inter700, { weight: "700" }],
    ["Chinese fallback", noto400, { weight: "400", unicodeRange: HAN }],
    ["Chinese fallback", noto700, { weight: "700", unicodeRange: HAN }],
]) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: "swap", ...descriptors }));
}

export const fontFamily =
    'Inter, "PingFang TC", "Microsoft JhengHei", "Noto Sans CJK TC", "Noto Sans TC", "Chinese fallback", sans-serif';
