<resources>
    <color name="accent">#7FD685</color>
    <color name="window_background">#000000</color>
</resources>
