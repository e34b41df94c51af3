<resources>
    <color name="accent">#FFB087</color>
</resources>
