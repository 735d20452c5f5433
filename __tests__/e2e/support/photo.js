import { PNG } from "pngjs";

function hueOf([red, green, blue]) {
  if (red > green + 45) return "red";
  if (red > blue + 45) return "amber";
  if (green > red + 20 && green > blue + 8) return "green";
  if (blue > red + 60) return "blue";
  return "grey";
}

/** What Skia really drew. Offsets are in squares, from a square's centre. */
export async function photographBoard(page) {
  const a1 = await page.getByTestId("square-a1").boundingBox();
  const b2 = await page.getByTestId("square-b2").boundingBox();
  const { data, width } = PNG.sync.read(await page.screenshot());

  const pixel = (square, right = 0, down = 0) => {
    const file = "abcdefgh".indexOf(square[0]);
    const x = a1.x + (b2.x - a1.x) * file + a1.width * (0.5 + right);
    const y = a1.y + (b2.y - a1.y) * (square[1] - 1) + a1.width * (0.5 + down);
    const index = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(index, index + 3)];
  };

  /** Pieces alone are pure white or black. */
  const piece = (square, right = 0, down = 0) => {
    const samples = [];
    for (let x = -0.24; x <= 0.24; x += 0.03) {
      for (let y = -0.1; y <= 0.3; y += 0.03) {
        samples.push(pixel(square, right + x, down + y));
      }
    }
    const share = (test) =>
      samples.filter((rgb) => rgb.every(test)).length / samples.length;
    const white = share((value) => value > 248);
    const black = share((value) => value < 12);
    if (white > 0.15 && white > black) return "white";
    return black > 0.15 ? "black" : null;
  };

  return {
    pixel,
    piece,
    hue: (...place) => hueOf(pixel(...place)),
    /** The corner is clear of pieces, dots, rings and coordinates. */
    tint: (square) => hueOf(pixel(square, -0.45, 0.45)),
  };
}
