#controls {
  box-sizing: border-box;
  padding: 20px;
  border-radius: 24px;
  background: #1b1d24;
  color: #fff;
  color-scheme: dark;
  font:
    13px/18px Inter-Regular,
    sans-serif;
}
#controls h2 {
  margin: 0;
  font:
    17px/22px Inter-Bold,
    sans-serif;
}
#controls p {
  margin: 2px 0 14px;
  color: #9aa0b0;
}
#controls fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0 8px;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
  min-width: 0;
}
#controls legend {
  padding: 0 0 4px;
  color: #9aa0b0;
  font:
    11px/16px Inter-SemiBold,
    sans-serif;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
#controls label {
  grid-column: span 2;
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
  cursor: pointer;
}
#controls select,
#controls button {
  height: 30px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  background: #2a2d38;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#controls select {
  width: 160px;
}
#controls button {
  height: 34px;
  margin-top: 6px;
  padding: 0;
  font-family: Inter-SemiBold, sans-serif;
}
#controls button:hover:enabled {
  background: #274dd3;
}
#controls :disabled {
  opacity: 0.45;
  cursor: default;
}
#controls input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #7c98ff;
}
#controls .lock-screen {
  padding: 14px 10px 10px;
  border-radius: 18px;
  background: linear-gradient(160deg, #274dd3, #10151f);
}
#controls .wall-time {
  margin-bottom: 10px;
  font:
    34px/38px Inter-SemiBold,
    sans-serif;
  text-align: center;
}
#controls .activity {
  display: flex;
  flex-direction: column;
  justify-content: center;
  height: 48px;
  padding: 8px 12px;
  border-radius: 14px;
  background: #111216;
}
#controls .activity-title {
  color: #9aa0b0;
}
#controls .activity-figures {
  display: flex;
  justify-content: space-between;
  font:
    22px/28px Inter-ExtraBold,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
